/** The web's splash is drawn by public/index.html. */
export function hideSplash(): void {
  document.body.classList.remove('splash');
}
