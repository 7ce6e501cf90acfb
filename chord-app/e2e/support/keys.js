/** Taps the foot of a key, where no black key covers a white one. */
export async function tapKey(app, note) {
  const key = app.byId(new RegExp(`^key-${note}(-lit)?$`));
  await key.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await key.boundingBox();
  await app.page.touchscreen.tap(x + width / 2, y + height * 0.8);
}
