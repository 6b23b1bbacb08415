/** Throws one error that names every setting that is missing or wrong, and the `example` file that explains them. */
export function parseSettings(schema, environment, example) {
    const { data, error } = schema.safeParse(environment);
    if (!error) return data;
    const problems = error.issues.map(({ path, message }) => `The setting ${path} ${message}.`);
    throw new Error(`${problems.join(' ')} See ${example}.`);
}
