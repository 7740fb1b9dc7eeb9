import { v5 as createNameBasedId } from 'uuid';

// Changing it changes every derived id, and systems that read two exports would see duplicates.
const ID_NAMESPACE = '7c1d3f0a-52b6-4e9d-9a44-0b8e6f1c2d57';
const FORBIDDEN_CHARACTERS = /[^\P{Cc}\t\n\r]/gu;

/** Returns an id that is the same in every export, for a resource that has no record of its own. */
export function deriveId(...nameParts) {
	return createNameBasedId(nameParts.join('/'), ID_NAMESPACE);
}

export function buildUrn(id) {
	return `urn:uuid:${id}`;
}

export function buildReference(resourceType, id) {
	return id ? { reference: `${resourceType}/${id}` } : null;
}

/** Returns a Coding from one of HL7's own code systems. */
export function buildHl7Coding(systemName, code) {
	return { system: `http://terminology.hl7.org/CodeSystem/${systemName}`, code };
}

/**
 * Returns `value` without what FHIR forbids: null, blank text, control characters, and empty arrays
 * and objects. Returns undefined when nothing is left. The builders rely on it for optional fields.
 */
export function removeEmptyElements(value) {
	if (typeof value === 'string') {
		const text = value.replace(FORBIDDEN_CHARACTERS, ' ');
		return text.trim() === '' ? undefined : text;
	}
	if (value === null || typeof value !== 'object') return value ?? undefined;
	if (Array.isArray(value)) {
		const elements = value.map(removeEmptyElements).filter((element) => element !== undefined);
		return elements.length > 0 ? elements : undefined;
	}
	let result;
	for (const name of Object.keys(value)) {
		const element = removeEmptyElements(value[name]);
		if (element !== undefined) (result ??= {})[name] = element;
	}
	return result;
}
