/** The titles of the notices that rang in the browser's stand-in for the notification tray. */
export const ringing = (app) =>
    app.page.evaluate(() =>
        JSON.parse(localStorage.getItem('tray:shown') ?? '[]').flatMap(({ urgent, silent, title }) =>
            urgent && !silent ? title : [],
        ),
    );

export const tapFromColdStart = (app, { data }) => app.open(`/?tapped=${encodeURIComponent(JSON.stringify(data))}`);
