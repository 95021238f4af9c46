/** Real touch input, which Playwright's own touchscreen offers only as taps. */
export async function fingerOn(page) {
  const session = await page.context().newCDPSession(page);
  let at;
  const send = (type, point?, timestamp?) =>
    session.send('Input.dispatchTouchEvent', { type, timestamp, touchPoints: point ? [point] : [] });
  return {
    down: (point) => send('touchStart', (at = point)),
    async moveTo(to, steps = 12) {
      const from = at;
      for (let step = 1; step <= steps; step++) {
        at = { x: from.x + ((to.x - from.x) * step) / steps, y: from.y + ((to.y - from.y) * step) / steps };
        await send('touchMove', at);
      }
    },
    async tapAt(point, seconds) {
      await send('touchStart', point, seconds);
      await send('touchEnd', null, seconds + 0.04);
    },
    up: () => send('touchEnd'),
  };
}
