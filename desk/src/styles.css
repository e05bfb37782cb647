@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  body {
    @apply bg-surface text-sm text-text antialiased;
  }

  time {
    @apply tabular-nums;
  }

  * {
    scrollbar-width: thin;
  }

  :focus-visible {
    @apply outline outline-2 outline-offset-2 outline-brandText;
  }
}

/* MapLibre's own style sheet loads later, so these selectors are more specific than its rules. */
.maplibregl-map[class] {
  @apply font-sans;
}

.maplibregl-map .maplibregl-canvas {
  @apply -outline-offset-2;
}

/* An ancestor sets --map-inset-right to the width that a panel covers. */
.maplibregl-map .maplibregl-ctrl-bottom-right {
  @apply mr-[--map-inset-right];
}

.maplibregl-map .maplibregl-ctrl.maplibregl-ctrl-attrib {
  @apply rounded-tl-lg bg-surface px-2 text-[11px] text-textSecondary;
}

.maplibregl-map .maplibregl-ctrl-attrib a {
  @apply text-textSecondary;
}

.maplibregl-map .maplibregl-popup-content {
  @apply pointer-events-none rounded-xl border bg-surface px-3 py-2 shadow-lg;
}

.maplibregl-map .maplibregl-popup-tip {
  @apply hidden;
}
