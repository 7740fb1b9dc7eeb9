import { addDays, addMinutes, set, startOfISOWeek } from 'date-fns';
import { TEST_LOGINS } from '../../../dev/seed/testLogins.mjs';
import { signInUser } from '../../support/apiUsers.js';
import { buildCreate, pullAll, pushChanges } from '../../support/changes.js';

async function pressButton(page, name) {
	await page.getByRole('button', { name }).click();
}

/** Opens the Calendar tab in the middle of the demo practice's morning. */
async function openCalendar(page) {
	await page.clock.setSystemTime(set(new Date(), { hours: 10, minutes: 12 }));
	await page.getByLabel('Calendar', { exact: true }).click();
	await page.getByText('Home visit').waitFor();
}

/** Books every member from 08:00 until the evening on each day of this week. */
async function pushBusyWeek(server) {
	const owner = await signInUser(server, TEST_LOGINS.owner);
	const { spaces, records } = await pullAll(owner);
	const [space] = spaces;
	for (const [memberIndex, { userId }] of space.members.entries()) {
		const changes = Array.from({ length: 7 * 24 }, (_, index) => {
			const morning = set(addDays(startOfISOWeek(new Date()), index % 7), { hours: 8 });
			const slotIndex = Math.floor(index / 7);
			return buildCreate(space, 'appointment', {
				patientId: records.patient[(index + 11 * memberIndex) % records.patient.length].id,
				start: addMinutes(morning, 25 * slotIndex + 5 * memberIndex).toISOString(),
				durationMin: 20,
				practitionerId: userId,
			});
		});
		await pushChanges(owner, changes);
	}
}

export const scenes = [
	{
		name: 'views',
		async run({ page, capture }) {
			await openCalendar(page);
			await capture('day');
			await pressButton(page, 'Home visit');
			await capture('appointment');
			await pressButton(page, 'Cancel appointment');
			await capture('cancel');
			await pressButton(page, 'Keep appointment');
			await page.getByRole('radio', { name: 'Week' }).click();
			await capture('week');
			await pressButton(page, 'Go to a date');
			await capture('month');
			await page.getByRole('button', { name: 'Next month' }).click({ clickCount: 14, delay: 30 });
			await page.getByRole('dialog').getByText('15', { exact: true }).click();
			await page.getByRole('radio', { name: 'Mine' }).click();
			await capture('empty');
			await page.getByRole('button', { name: 'Today', exact: true }).click();
		},
	},
	{
		name: 'form',
		async run({ page, capture }) {
			await openCalendar(page);
			await pressButton(page, 'New appointment');
			await capture('patient');
			await pressButton(page, 'Moreau, Hélène');
			await capture('new');
			await page.getByLabel('Start time').fill('1045');
			await capture('overlap');
			await pressButton(page, 'Save');
			await capture('confirm');
			await page.context().setOffline(true);
			await pressButton(page, 'Book anyway');
		},
	},
	{
		name: 'other-date',
		async run({ page, capture }) {
			await openCalendar(page);
			await pressButton(page, 'New appointment');
			await page.getByRole('searchbox').last().fill('reyes');
			await pressButton(page, 'Reyes de la Fuente');
			await pressButton(page, /^Date/);
			await page.getByRole('button', { name: 'Next month' }).click();
			await page.getByRole('dialog').getByText('25', { exact: true }).click();
			await page.getByRole('radio', { name: 'Other' }).click();
			await page.getByLabel('Duration in minutes').fill('0');
			await pressButton(page, 'Save');
			await capture('errors');
			await page.getByLabel('Duration in minutes').fill('90');
			await page.getByRole('radio', { name: '09:00' }).click();
			await pressButton(page, 'Save');
			await page.getByText('1 h 30').waitFor();
			await capture('booked');
			await page.getByRole('button', { name: 'Today', exact: true }).click();
			await page.getByText('Home visit').waitFor();
		},
	},
	{
		name: 'busy',
		async run({ page, server, capture }) {
			await openCalendar(page);
			await page.getByRole('radio', { name: 'Week' }).click();
			await pushBusyWeek(server);
			await page.getByRole('button', { name: /Sunday.*, 7\d appointments/ }).waitFor();
			await capture('week');
			await pressButton(page, /^Today, /);
		},
	},
	{
		name: 'record',
		async run({ page, capture }) {
			await pressButton(page, 'Nguyen, Mai');
			await page.getByRole('tab', { name: 'Calendar' }).last().click();
			await capture('empty');
			await pressButton(page, 'Back');
			await pressButton(page, 'Moreau, Hélène');
			await page.getByRole('tab', { name: 'Calendar' }).last().click();
		},
	},
	{
		name: 'read-only',
		login: 'readonly',
		async run({ page }) {
			await openCalendar(page);
			await pressButton(page, 'Home visit');
		},
	},
];
