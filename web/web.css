@font-face {
  font-family: 'Inter-Regular';
  src: url('../assets/fonts/Inter-Regular.ttf') format('truetype');
  font-display: swap;
}

@font-face {
  font-family: 'Inter-Medium';
  src: url('../assets/fonts/Inter-Medium.ttf') format('truetype');
  font-display: swap;
}

@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../assets/fonts/Inter-SemiBold.ttf') format('truetype');
  font-display: swap;
}

@font-face {
  font-family: 'Inter-Bold';
  src: url('../assets/fonts/Inter-Bold.ttf') format('truetype');
  font-display: swap;
}

@font-face {
  font-family: 'Ionicons';
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf') format('truetype');
  font-display: block;
}

html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
  background-color: #0b1f36;
  font-synthesis: none;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

/* The default track is white, also on a dark surface. */
* {
  scrollbar-width: thin;
  scrollbar-color: rgb(var(--color-muted)) transparent;
}

/* With `display: none`, FlashList on a covered screen measures 0 and mounts thousands of rows. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* The nearest surface sets the focus colour, because the header is dark in both themes. */
.bg-header {
  --color-focus: var(--color-on-header-accent);
}

.bg-background,
.bg-card {
  --color-focus: var(--color-accent-text);
}

/* A text field marks focus with the border of its frame. */
:focus-visible:not(input, textarea),
.date-picker:has(:focus-visible) {
  outline: 2px solid rgb(var(--color-focus, 88 112 16));
  outline-offset: 2px;
}

:where(:focus-visible:not(input, textarea)) {
  border-radius: 12px;
}

input,
textarea {
  outline: none;
  text-overflow: ellipsis;
}

/* A card clips what is drawn outside its rows. */
.overflow-hidden :focus-visible:not(.rounded-xl),
[role='navigation'] :focus-visible,
[role='checkbox']:focus-visible {
  outline-offset: -2px;
}

.date-picker {
  position: relative;
  display: flex;
  flex-direction: column;
  border-radius: 12px;
}

.date-picker > input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}

.camera-preview {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

/* A frame with `display: none` prints blank in Firefox. */
.print-frame {
  position: fixed;
  width: 0;
  height: 0;
  border: 0;
}
