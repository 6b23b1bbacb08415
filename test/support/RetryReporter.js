import { appendFileSync } from 'node:fs';
import { relative } from 'node:path';
import { stripVTControlCharacters } from 'node:util';

/** Adds a line to the file `MAIGADI_RETRY_LOG` for each flow that was tried again, with why its first try failed. */
export default class RetryReporter {
    printsToStdio = () => false;

    onTestEnd({ location, title, results: [first] }, { retry, status }) {
        if (retry === 0 || !process.env.MAIGADI_RETRY_LOG) return;
        const [cause] = stripVTControlCharacters(first.error?.message ?? first.status).split('\n');
        const { file, line } = first.error?.location ?? location;
        const outcome = status === 'passed' ? 'passed on its retry' : 'failed again';
        const words = `- "${title}" ${outcome}. It first failed at ${relative('.', file)}:${line} with: ${cause}\n`;
        appendFileSync(process.env.MAIGADI_RETRY_LOG, words);
    }
}
