'use dom';

import { useEffect, useEffectEvent, useState } from 'react';
import { attachPinchZoom } from '@/components/pdf/attachPinchZoom';
import { openPdf } from '@/components/pdf/openPdf';
import { PdfPage } from '@/components/pdf/PdfPage';

const SCROLL_STYLE = {
	position: 'absolute',
	inset: 0,
	overflow: 'auto',
	touchAction: 'pan-x pan-y',
};
/** Relative lengths grow with the zoom, which keeps the point under a pinch still. */
const PAGES_STYLE = { padding: '3%' };

/** Returns the number of the page at the middle of `scrollElement`. */
function getCurrentPageNumber(scrollElement) {
	if (scrollElement.scrollTop <= 0) return 1;
	const { top, height } = scrollElement.getBoundingClientRect();
	const canvases = [...scrollElement.querySelectorAll('canvas')];
	return canvases.filter((canvas) => canvas.getBoundingClientRect().top < top + height / 2).length;
}

/** Runs in a web view. Its function props are asynchronous calls to PdfViewer. */
export default function PdfPages({ partCount, readPart, onPosition, onError }) {
	const [scrollElement, setScrollElement] = useState(null);
	const [pdf, setPdf] = useState(null);
	const [zoom, setZoom] = useState(1);
	const [pageNumber, setPageNumber] = useState(1);
	const pageCount = pdf?.numPages ?? 0;

	function reportError(error) {
		onError(error.name === 'PasswordException' ? 'file_protected' : 'file_unreadable');
	}

	const loadPdf = useEffectEvent(() => openPdf({ partCount, readPart }).catch(reportError));
	const reportPosition = useEffectEvent((position) => onPosition(position));

	useEffect(() => {
		const loading = loadPdf();
		loading.then(setPdf);
		return () => {
			loading.then((loadedPdf) => loadedPdf?.destroy());
		};
	}, []);

	useEffect(() => {
		if (pageCount > 0) reportPosition({ pageNumber, pageCount });
	}, [pageNumber, pageCount]);

	useEffect(
		() => (scrollElement ? attachPinchZoom(scrollElement, setZoom) : undefined),
		[scrollElement],
	);

	return (
		<div
			ref={setScrollElement}
			role="document"
			style={SCROLL_STYLE}
			onScroll={() => setPageNumber(getCurrentPageNumber(scrollElement))}
		>
			<div>
				<div style={PAGES_STYLE}>
					{Array.from({ length: pageCount }, (_, index) => (
						<PdfPage
							key={index}
							pdf={pdf}
							pageNumber={index + 1}
							zoom={zoom}
							scrollElement={scrollElement}
							onError={reportError}
						/>
					))}
				</div>
			</div>
		</div>
	);
}
