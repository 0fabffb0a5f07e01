/** The environment variables that a phone bundle embeds. docs/phone.md describes them. */
const BUILD_VARIABLES = ['INKLOOM_API_HOST', 'DEV_HOST', 'API_PORT'];

// App links match a lower-case host on the default HTTPS port.
const HOST_NAME_PATTERN = /^[a-z0-9-]+(\.[a-z0-9-]+)+$/;

/** Babel inlines the values, so anything cached under other values is stale. */
function getBuildCacheKey() {
  return JSON.stringify(BUILD_VARIABLES.map(name => process.env[name]));
}

function validateBuildVariables({ isRelease }) {
  const { INKLOOM_API_HOST: apiHost } = process.env;
  if (!apiHost && isRelease) {
    throw new Error('A release build requires INKLOOM_API_HOST; see docs/phone.md');
  }
  if (apiHost && !HOST_NAME_PATTERN.test(apiHost)) {
    throw new Error(
      `INKLOOM_API_HOST must be a lower-case host name with no scheme, port or path, got "${apiHost}"`,
    );
  }
}

module.exports = { BUILD_VARIABLES, getBuildCacheKey, validateBuildVariables };
