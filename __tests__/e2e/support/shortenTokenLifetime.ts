import type {Phone} from './phone';

/** The SDK refreshes a token 300 s before it expires, so this causes a refresh every 2 s. */
const TOKEN_LIFETIME_SECONDS = '302';

/** Rewrites the lifetime of every token that the Auth emulator issues to `phone`. */
export async function shortenTokenLifetime(phone: Phone) {
  let refreshCount = 0;
  await phone.page
    .context()
    .route(/\/v1\/(accounts:signInWithPassword|token)\?/, async route => {
      const response = await route.fetch();
      const body = await response.json();
      await route.fulfill({
        response,
        json: {
          ...body,
          expiresIn: TOKEN_LIFETIME_SECONDS,
          expires_in: TOKEN_LIFETIME_SECONDS,
        },
      });
      if (body.access_token) {
        refreshCount += 1;
      }
    });
  return {getRefreshCount: () => refreshCount};
}
