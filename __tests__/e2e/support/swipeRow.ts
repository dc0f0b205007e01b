import type {Locator} from '@playwright/test';
import type {TextDirection} from '../../../contract/languages';

const SWIPE_DISTANCE = 130;

/** Drags a list row towards its start, which reveals the actions at its end. */
export async function swipeRow(
  row: Locator,
  direction: TextDirection = 'ltr',
): Promise<void> {
  const {mouse} = row.page();
  await row.hover();
  const {x, y, width, height} = (await row.boundingBox())!;
  const distance = direction === 'rtl' ? SWIPE_DISTANCE : -SWIPE_DISTANCE;
  await mouse.down();
  await mouse.move(x + width / 2 + distance, y + height / 2, {steps: 10});
  await mouse.up();
}
