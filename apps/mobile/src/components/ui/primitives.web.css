/* React Native's defaults. `:where` has no specificity, so any class overrides them. */

:where(.box, .pressable) {
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-items: stretch;
  min-width: 0;
  min-height: 0;
}

/*
 * Unlike in React Native, nothing is positioned by default, since a browser paints each positioned
 * element as a layer. The parent of an absolute child is `relative`, and stacks its children in order.
 */
:where(.relative > *) {
  position: relative;
}

:where(.pressable) {
  touch-action: manipulation;
}

:where(.bare-text) {
  text-align: start;
  white-space: pre-wrap;
  overflow-wrap: break-word;
}

/* The families are those of `FONTS`. */
.inter-regular {
  font-family: Inter_400Regular, sans-serif;
}

.inter-medium {
  font-family: Inter_500Medium, sans-serif;
}

.inter-semibold {
  font-family: Inter_600SemiBold, sans-serif;
}

.inter-bold {
  font-family: Inter_700Bold, sans-serif;
}

.tabular {
  font-variant-numeric: tabular-nums;
}

:where(.truncate, .line-clamp-2, .line-clamp-3, .line-clamp-4) {
  max-width: 100%;
}
