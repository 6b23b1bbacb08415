/** Holds back what the page posts to `url`, until the function that it gives is called. */
export async function holdPosts(page, url) {
    let release;
    const released = new Promise((resolve) => (release = resolve));
    await page.route(url, async (route) => {
        if (route.request().method() === 'POST') await released;
        await route.continue();
    });
    return release;
}
