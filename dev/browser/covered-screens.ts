/**
 * On a phone, a covered screen keeps its layout. React Navigation's web build sets `display: none`,
 * so FlashList would measure every row as 0 px high and render all of them.
 */
export function keepCoveredScreensLaidOut() {
  const style = document.createElement('style');
  style.textContent =
    '[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }';
  document.head.append(style);
}
