import { listBypassedVersions, listTemplateFamilies } from '../templateFamilies.js';

function buildVersion(version, baseTemplateId) {
	return { id: `v${version}`, familyId: 'v1', title: 'Pain diary', version, baseTemplateId };
}

test('a version made from the previous one bypasses none', () => {
	const [family] = listTemplateFamilies([buildVersion(1), buildVersion(2, 'v1')]);

	expect(listBypassedVersions(family)).toEqual([]);
});

test('the later of two versions with the same base bypasses the earlier', () => {
	const [family] = listTemplateFamilies([
		buildVersion(3, 'v1'),
		buildVersion(1),
		buildVersion(2, 'v1'),
	]);

	expect(listBypassedVersions(family)).toMatchObject([{ version: 2 }]);
});
