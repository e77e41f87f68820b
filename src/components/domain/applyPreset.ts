/** Starts reason with presetText in place of an earlier preset, keeping what the reviewer typed. */
export function applyPreset(reason: string, presetText: string, allPresetTexts: string[]): string {
  const previousText = allPresetTexts.find((text) => reason.startsWith(text));
  if (previousText) {
    return presetText + reason.slice(previousText.length);
  }
  return reason.trim() === '' ? presetText : `${presetText}. ${reason}`;
}
