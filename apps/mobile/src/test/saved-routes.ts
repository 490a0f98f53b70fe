import { aPhone, sentences } from './phone';

/** The title of each saved route's card on Home, from the top. */
export const getCardTitles = () =>
  sentences(/→/).map((label) => label.split(',')[0]);

export async function openWithSavedRoutes(
  routes: unknown[],
  link = '/',
  phone = aPhone(),
) {
  phone.store('saved-routes', routes);
  await phone.open(link);
  return phone;
}
