import type {Locator} from '@playwright/test';

/** Returns the rotation on screen, from 0 to 180, including that of every ancestor. */
export function getRotationDegrees(locator: Locator): Promise<number> {
  return locator.evaluate((element: Element) => {
    let matrix = new DOMMatrix();
    for (let node: Element | null = element; node; node = node.parentElement) {
      matrix = new DOMMatrix(getComputedStyle(node).transform).multiply(matrix);
    }
    return Math.abs(
      Math.round((Math.atan2(matrix.b, matrix.a) * 180) / Math.PI),
    );
  });
}
