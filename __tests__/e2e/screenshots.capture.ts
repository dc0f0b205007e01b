import {test} from './support/fixtures';
import {TOURS} from './tours';
import {runTour, type Variant} from './tours/runTour';

const OUTPUT_DIRECTORY = 'screenshots';
/** A phone of this size has a status bar, and no notch or home indicator. */
const SMALL_PHONE: Variant = {
  viewport: {width: 320, height: 568},
  insets: {top: 20, bottom: 0},
};

const VARIANTS: Record<string, Variant> = {
  light: {},
  dark: {colorScheme: 'dark'},
  small: SMALL_PHONE,
  large: {viewport: {width: 430, height: 932}},
  tablet: {viewport: {width: 820, height: 1180}, insets: {top: 24, bottom: 20}},
  'text-200': {...SMALL_PHONE, fontScale: 2},
  arabic: {displayLanguage: 'ar'},
};

for (const [variantName, variant] of Object.entries(VARIANTS)) {
  for (const [tourName, tour] of Object.entries(TOURS)) {
    test(`${tourName} @${variantName}`, ({openPhone}) =>
      runTour(
        tour,
        {...variant, deviceScaleFactor: 2},
        openPhone,
        async (stateName, {page}) => {
          await page.screenshot({
            path: `${OUTPUT_DIRECTORY}/${variantName}/${stateName}.png`,
          });
        },
      ));
  }
}
