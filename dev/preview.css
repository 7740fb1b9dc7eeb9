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
