const TAP_INTERVAL_MS = 150;

/** Taps a button, then whatever has moved to its position. The page times the interval, so load cannot reorder it with the app's timers. */
export async function doubleTap(app, name) {
  const control = app.getControl(name);
  await control.click({ trial: true });
  await control.evaluate(async (element, intervalMs) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    element.click();
    await new Promise((resolve) => setTimeout(resolve, intervalMs));
    document.elementFromPoint(x + width / 2, y + height / 2).click();
  }, TAP_INTERVAL_MS);
}
