import type { ShareOutcome } from './share';

/** The browser's sheet, or the clipboard where it has none. */
export async function share(text: string): Promise<ShareOutcome> {
  try {
    if (typeof navigator.share === 'function') return await navigator.share({ text }).then(() => 'done');
    return await navigator.clipboard.writeText(text).then(() => 'copied');
  } catch (error) {
    return (error as Error).name === 'AbortError' ? 'done' : 'failed';
  }
}
