const PAGE_STYLES = `
  /* Multi-line inputs grow with their text on a phone. */
  textarea { field-sizing: content; }
  /* expo-camera mirrors a webcam's preview, but not its capture; a rear camera mirrors neither. */
  video { transform: none !important; }
`;

export function adaptPageStyles(): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(PAGE_STYLES);
  document.adoptedStyleSheets.push(styleSheet);
}
