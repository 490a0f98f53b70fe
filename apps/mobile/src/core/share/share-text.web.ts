function ignoreDismissal(error: unknown): void {
  if (!(error instanceof DOMException && error.name === 'AbortError'))
    throw error;
}

/** Most desktop browsers have no share sheet, so there the text is copied. */
export async function shareText(text: string): Promise<'sheet' | 'clipboard'> {
  if (typeof navigator.share !== 'function') {
    await navigator.clipboard.writeText(text);
    return 'clipboard';
  }
  await navigator.share({ text }).catch(ignoreDismissal);
  return 'sheet';
}
