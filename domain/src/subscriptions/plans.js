import { monthsInYear } from 'date-fns/constants';

/** In the Paywall's order. On Google Play, these are also the ids of the product's base plans. */
export const PLANS = ['yearly', 'monthly'];

export const GOOGLE_PRODUCT_ID = 'premium';

export const APPLE_PRODUCT_IDS = {
	yearly: 'com.curvalis.app.premium.yearly',
	monthly: 'com.curvalis.app.premium.monthly',
};

export function findApplePlan(productId) {
	return PLANS.find((plan) => APPLE_PRODUCT_IDS[plan] === productId);
}

export function getPricePerMonth(yearlyPrice) {
	return yearlyPrice / monthsInYear;
}

/** Returns what a year saves over twelve months, rounded down so that it is never overstated. */
export function getYearlySavingPercent({ monthlyPrice, yearlyPrice }) {
	const fullPrice = monthlyPrice * monthsInYear;
	return fullPrice > yearlyPrice ? Math.floor(((fullPrice - yearlyPrice) * 100) / fullPrice) : 0;
}
