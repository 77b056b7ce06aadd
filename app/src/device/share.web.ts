export const canShare = 'share' in navigator;

export async function shareText(text: string): Promise<void> {
  await navigator.share({ text }).catch((error: Error) => {
    // Closing the share sheet is no failure.
    if (error.name !== 'AbortError') throw error;
  });
}
