/* React Native's defaults. `:where` has no specificity, so any class overrides them. */

:where(.box, .pressable) {
  position: relative;
  z-index: 0;
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-items: stretch;
  min-width: 0;
  min-height: 0;
}

:where(.pressable) {
  touch-action: manipulation;
}

:where(.bare-text) {
  position: relative;
  text-align: start;
  white-space: pre-wrap;
  overflow-wrap: break-word;
}

:where(.truncate, .line-clamp-2, .line-clamp-3) {
  max-width: 100%;
}
