/* A phone draws no focus outline on a text field and no scrollbar track. */
input,
textarea {
	outline: none;
}

* {
	scrollbar-width: none;
}

/* Dragging a zoomed photo moves it, as on a phone. */
img {
	-webkit-user-drag: none;
}

/* react-native-web ignores thumbColor on a switch that is on. */
div:has(+ input[role='switch']) {
	background-color: white !important;
}

/* iPadOS and Android mark the control that has keyboard focus, and no card clips their mark. */
[role]:not(input):focus-visible {
	outline: 3px solid var(--tint);
	outline-offset: -3px;
}
