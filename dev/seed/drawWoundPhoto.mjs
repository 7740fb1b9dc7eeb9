import { createCanvas } from '@napi-rs/canvas';

const WIDTH = 800;
const HEIGHT = 1000;
const PIXELS_PER_CM = 110;
const CENTRE = { x: WIDTH / 2, y: 430 };

/** Returns a repeatable sequence of numbers from 0 to 1, so that every run draws the same bytes. */
function createRandom(seed) {
	let state = seed;
	return () => {
		state = (state * 48271) % 2147483647;
		return state / 2147483647;
	};
}

function drawSpeckles(context, { random, count, colors, maxRadius, spread }) {
	for (let index = 0; index < count; index += 1) {
		const [x, y] = [CENTRE.x, CENTRE.y].map((value) => value + (random() - 0.5) * spread);
		context.fillStyle = colors[index % colors.length];
		context.beginPath();
		context.arc(x, y, 1 + random() * maxRadius, 0, 2 * Math.PI);
		context.fill();
	}
}

function drawSkin(context, random, radius) {
	const skin = context.createLinearGradient(0, 0, WIDTH, 60);
	for (const [index, color] of ['#B98163', '#E3B394', '#EDC3A6', '#DDA987', '#AE7557'].entries()) {
		skin.addColorStop(index / 4, color);
	}
	const { x, y } = CENTRE;
	const redness = context.createRadialGradient(x, y, radius * 0.6, x, y, radius * 1.5 + 90);
	redness.addColorStop(0, '#C8504FCC');
	redness.addColorStop(1, '#D9776C00');
	for (const fillStyle of [skin, redness]) {
		context.fillStyle = fillStyle;
		context.fillRect(0, 0, WIDTH, HEIGHT);
	}
	const colors = ['#7A4A2E14', '#FFFFFF12'];
	drawSpeckles(context, { random, count: 2500, colors, maxRadius: 2.5, spread: 1200 });
}

function traceOutline(context, radius) {
	context.beginPath();
	for (let angle = 0; angle < 2 * Math.PI; angle += 0.05) {
		const distance = radius * (1 + 0.09 * Math.sin(3 * angle + 1) + 0.04 * Math.sin(7 * angle));
		context.lineTo(
			CENTRE.x + distance * 0.78 * Math.cos(angle),
			CENTRE.y + distance * Math.sin(angle),
		);
	}
	context.closePath();
}

function drawWoundBed(context, random, { radius, sloughCount }) {
	context.save();
	traceOutline(context, radius);
	Object.assign(context, { strokeStyle: '#F0B4B0AA', lineWidth: 26, fillStyle: '#A82F35' });
	context.stroke();
	context.fill();
	context.clip();
	const granulation = ['#7D1A2255', '#D6565466', '#C2414455', '#FFD9D422'];
	drawSpeckles(context, {
		random,
		count: 900,
		colors: granulation,
		maxRadius: 9,
		spread: radius * 2.3,
	});
	const slough = ['#E3C77A55', '#D2AE5E44'];
	drawSpeckles(context, {
		random,
		count: sloughCount,
		colors: slough,
		maxRadius: 26,
		spread: radius,
	});
	context.restore();
}

function drawRuler(context) {
	const [left, top] = [125, 820];
	context.fillStyle = '#FAFAF5';
	context.fillRect(left - 35, top, 5 * PIXELS_PER_CM + 70, 100);
	Object.assign(context, { fillStyle: '#222222', font: '28px sans-serif', textAlign: 'center' });
	for (let millimetres = 0; millimetres <= 50; millimetres += 1) {
		const x = left + (millimetres * PIXELS_PER_CM) / 10;
		const isCentimetre = millimetres % 10 === 0;
		context.fillRect(x - 1, top, 2, isCentimetre ? 42 : 20);
		if (isCentimetre) context.fillText(String(millimetres / 10), x, top + 78);
	}
}

/** Returns a JPEG of an ulcer that is `lengthCm` long, beside a paper ruler. */
export function drawWoundPhoto({ lengthCm, sloughCount }) {
	const canvas = createCanvas(WIDTH, HEIGHT);
	const context = canvas.getContext('2d');
	const random = createRandom(1949);
	const radius = (lengthCm * PIXELS_PER_CM) / 2;
	drawSkin(context, random, radius);
	drawWoundBed(context, random, { radius, sloughCount });
	drawRuler(context);
	return canvas.toBuffer('image/jpeg');
}
