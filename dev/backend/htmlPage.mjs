const STYLES = `
	:root { color-scheme: light dark; font: 15px/1.5 system-ui, sans-serif; }
	body { max-width: 640px; margin: 32px auto; padding: 0 16px; }
	article { margin: 10px 0; padding: 16px; border-radius: 12px; background: light-dark(#f2f2f7, #2c2c2e); }
	h2 { margin: 0; font-size: 16px; }
	strong { display: block; font-size: 30px; letter-spacing: 4px; user-select: all; }
	pre { margin: 8px 0 0; font: inherit; white-space: pre-wrap; }
	button { margin-top: 4px; padding: 8px 12px; font: inherit; }`;

export function renderPage(title, content) {
	return `<!doctype html>
		<html lang="en">
		<meta name="viewport" content="width=device-width">
		<title>Curvalis: ${title}</title>
		<style>${STYLES}</style>
		<h1>${title}</h1>
		${content}`;
}
