const MAX_ZOOM = 5;
const DOUBLE_TAP_ZOOM = 2.5;

function measurePinch([first, second]) {
	return {
		distance: Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY),
		clientX: (first.clientX + second.clientX) / 2,
		clientY: (first.clientY + second.clientY) / 2,
	};
}

/**
 * Makes a pinch or a double tap widen the content of `scrollElement`, because a DOM component's
 * page cannot be zoomed. Calls `onZoomEnd(zoom)` after each gesture. Returns a function that detaches.
 */
export function attachPinchZoom(scrollElement, onZoomEnd) {
	let zoom = 1;
	let previousDistance = null;

	/** Keeps the content under the point `{ clientX, clientY }` where it is. */
	function applyZoom(requestedZoom, { clientX, clientY }) {
		const { left, top } = scrollElement.getBoundingClientRect();
		const { scrollLeft, scrollTop } = scrollElement;
		const [x, y] = [clientX - left, clientY - top];
		const newZoom = Math.min(MAX_ZOOM, Math.max(1, requestedZoom));
		const factor = newZoom / zoom;
		zoom = newZoom;
		scrollElement.firstElementChild.style.width = `${zoom * 100}%`;
		scrollElement.scrollTo((scrollLeft + x) * factor - x, (scrollTop + y) * factor - y);
	}

	function handleTouch(event) {
		if (event.touches.length !== 2) return;
		if (event.cancelable) event.preventDefault();
		const pinch = measurePinch(event.touches);
		if (previousDistance) applyZoom((zoom * pinch.distance) / previousDistance, pinch);
		previousDistance = pinch.distance;
	}

	function handleTouchEnd() {
		previousDistance = null;
		onZoomEnd(zoom);
	}

	function handleDoubleTap(event) {
		applyZoom(zoom > 1 ? 1 : DOUBLE_TAP_ZOOM, event);
		onZoomEnd(zoom);
	}

	const controller = new AbortController();
	const options = { passive: false, signal: controller.signal };
	scrollElement.addEventListener('touchstart', handleTouch, options);
	scrollElement.addEventListener('touchmove', handleTouch, options);
	scrollElement.addEventListener('touchend', handleTouchEnd, options);
	scrollElement.addEventListener('touchcancel', handleTouchEnd, options);
	scrollElement.addEventListener('dblclick', handleDoubleTap, options);
	return () => controller.abort();
}
