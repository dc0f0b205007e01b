import {createStaffAccount} from '../../dev/seed/admin';
import {expect, test} from './support/fixtures';

test('a visitor can decline recording without scrolling a notice that is taller than the pane', async ({
  openPhone,
}) => {
  const phone = await openPhone({viewport: {width: 320, height: 568}});
  await phone.signIn(
    await createStaffAccount({
      languages: ['en', 'my'],
      defaultVisitorLanguage: 'my',
    }),
  );

  await phone.startSession();

  await expect(phone.page.getByTestId('decline-recording')).toBeInViewport({
    ratio: 0.99,
  });
});
