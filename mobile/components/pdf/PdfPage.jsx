import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { readPageText } from '@/components/pdf/openPdf';

const A4_ASPECT_RATIO = 595 / 842;
/** iOS refuses a canvas of more than 16 million pixels, and limits their total. */
const MAX_CANVAS_PIXELS = 8_000_000;

const PAGE_STYLE = { marginBottom: '3%', background: 'white', boxShadow: '0 1px 4px #00000033' };
const CANVAS_STYLE = { display: 'block', width: '100%' };

function getCanvasViewport(page, cssWidth) {
	const { width, height } = page.getViewport({ scale: 1 });
	const screenScale = (cssWidth * window.devicePixelRatio) / width;
	const maxScale = Math.sqrt(MAX_CANVAS_PIXELS / (width * height));
	return page.getViewport({ scale: Math.min(screenScale, maxScale) });
}

/** Draws on another canvas first, so that the page stays visible while it is drawn again. */
async function drawPage(page, canvas, signal) {
	const viewport = getCanvasViewport(page, canvas.clientWidth);
	const size = { width: Math.ceil(viewport.width), height: Math.ceil(viewport.height) };
	const buffer = Object.assign(document.createElement('canvas'), size);
	const renderTask = page.render({ canvas: buffer, viewport });
	signal.addEventListener('abort', () => renderTask.cancel());
	await renderTask.promise;
	Object.assign(canvas, size).getContext('2d').drawImage(buffer, 0, 0);
	releaseCanvas(buffer);
}

function releaseCanvas(canvas) {
	Object.assign(canvas, { width: 0, height: 0 });
}

/** One page. It holds pixels only while it is within a screen's height of `scrollElement`. */
export function PdfPage({ pdf, pageNumber, zoom, scrollElement, onError }) {
	const canvasRef = useRef(null);
	const [isNearby, setIsNearby] = useState(false);
	const [aspectRatio, setAspectRatio] = useState(A4_ASPECT_RATIO);
	const [text, setText] = useState('');
	const reportError = useEffectEvent((error) => onError(error));

	useEffect(() => {
		const observer = new IntersectionObserver(
			(entries) => setIsNearby(entries.at(-1).isIntersecting),
			{ root: scrollElement, rootMargin: '100% 0px' },
		);
		observer.observe(canvasRef.current);
		return () => observer.disconnect();
	}, [scrollElement]);

	useEffect(() => {
		const canvas = canvasRef.current;
		const controller = new AbortController();

		async function loadPage() {
			const page = await pdf.getPage(pageNumber);
			controller.signal.throwIfAborted();
			const { width, height } = page.getViewport({ scale: 1 });
			setAspectRatio(width / height);
			await drawPage(page, canvas, controller.signal);
			setText(await readPageText(page));
			page.cleanup();
		}

		if (isNearby) loadPage().catch((error) => !controller.signal.aborted && reportError(error));
		else releaseCanvas(canvas);
		return () => controller.abort();
	}, [pdf, pageNumber, isNearby, zoom]);

	// A screen reader reads the canvas's fallback text.
	return (
		<div style={PAGE_STYLE}>
			<canvas ref={canvasRef} style={{ ...CANVAS_STYLE, aspectRatio }}>
				{text}
			</canvas>
		</div>
	);
}
