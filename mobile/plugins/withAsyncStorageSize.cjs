const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// Android's default limit is 6 MB, and 500,000 records take about 300 MB. Nothing is preallocated.
const DATABASE_LIMIT_MB = 1024;

/** Raises the size limit of AsyncStorage's SQLite database on Android. */
module.exports = function withAsyncStorageSize(config) {
	return withGradleProperties(config, (gradleConfig) => {
		gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
			gradleConfig.modResults,
			'AsyncStorage_db_size_in_MB',
			String(DATABASE_LIMIT_MB),
		);
		return gradleConfig;
	});
};
