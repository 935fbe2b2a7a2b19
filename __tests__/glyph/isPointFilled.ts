/** Applies the non-zero winding rule, as Skia does. */
export function isPointFilled({ x, y }, polygon) {
  let windingNumber = 0;
  polygon.forEach((from, index) => {
    const to = polygon[(index + 1) % polygon.length];
    const side = (to.x - from.x) * (y - from.y) - (x - from.x) * (to.y - from.y);
    if (from.y <= y && to.y > y && side > 0) windingNumber++;
    if (from.y > y && to.y <= y && side < 0) windingNumber--;
  });
  return windingNumber !== 0;
}
