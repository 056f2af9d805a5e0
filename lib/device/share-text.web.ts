import { copyText } from './clipboard';

/** Many desktop browsers have no share sheet, so the text goes to the clipboard. */
export async function shareText(message: string): Promise<'offered' | 'copied' | 'failed'> {
  return (await copyText(message)) ? 'copied' : 'failed';
}
