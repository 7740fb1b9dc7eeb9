import { startHttpServer } from './httpServer.mjs';
import { PRODUCTS } from './rxnavProducts.mjs';

function listSearchNames({ name, ingredients }) {
	const brand = name.match(/\[(.+)\]/)?.[1];
	return [...ingredients, ingredients.join(' / '), ...(brand ? [brand] : [])];
}

/** RxNav leaves `conceptProperties` out of an empty group. */
function buildConceptGroup(tty, concepts) {
	const conceptProperties = concepts.map(({ rxcui, name }) => ({ rxcui, name, tty }));
	return concepts.length > 0 ? { tty, conceptProperties } : { tty };
}

function buildNamesBody() {
	return { displayTermsList: { term: [...new Set(PRODUCTS.flatMap(listSearchNames))].sort() } };
}

function buildProductsBody(searchedName) {
	const products = PRODUCTS.filter((product) =>
		listSearchNames(product).some((name) => name.toLowerCase() === searchedName.toLowerCase()),
	);
	if (products.length === 0) return { drugGroup: { name: null } };

	const brandedProducts = products.filter(({ name }) => name.includes('['));
	const genericProducts = products.filter(({ name }) => !name.includes('['));
	const conceptGroup = [
		buildConceptGroup('BPCK', []),
		buildConceptGroup('SBD', brandedProducts),
		buildConceptGroup('SCD', genericProducts),
	];
	return { drugGroup: { name: null, conceptGroup } };
}

function buildIngredientsBody(rxcui) {
	const ingredients = PRODUCTS.find((product) => product.rxcui === rxcui)?.ingredients ?? [];
	const concepts = ingredients.map((name, index) => ({ rxcui: `${rxcui}${index}`, name }));
	return { relatedGroup: { rxcui: null, conceptGroup: [buildConceptGroup('IN', concepts)] } };
}

function buildBody({ pathname, searchParams }) {
	if (pathname === '/displaynames.json') return buildNamesBody();
	if (pathname === '/drugs.json') return buildProductsBody(searchParams.get('name') ?? '');
	const rxcui = pathname.match(/^\/rxcui\/(\d+)\/related\.json$/)?.[1];
	return rxcui ? buildIngredientsBody(rxcui) : null;
}

export function handleRxNavRequest(request, response) {
	const body = buildBody(new URL(request.url, 'http://localhost'));
	if (body)
		response.writeHead(200, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
	else response.writeHead(404, { 'Content-Type': 'text/plain' }).end('Not found');
}

/** Starts a stand-in for the three RxNav requests that the server makes. Returns `{ url, stop }`. */
export function startRxNav() {
	return startHttpServer(handleRxNavRequest);
}
