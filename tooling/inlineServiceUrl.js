const VARIABLE = 'ANALYSIS_SERVICE_URL';
const DEV_SERVICE_URL = 'http://localhost:8787';

function serviceUrlFor(build) {
  const setting = process.env[VARIABLE]?.trim();
  if (!setting && build === 'debug') {
    return DEV_SERVICE_URL;
  }
  const schemes = build === 'debug' ? ['http://', 'https://'] : ['https://'];
  const address = URL.canParse(setting) ? new URL(setting).href : '';
  if (!schemes.some(scheme => address.startsWith(scheme))) {
    throw new Error(
      `A ${build} build needs ${VARIABLE} to start with ${schemes.join(' or ')}, ` +
        `but it is ${setting ? `"${setting}"` : 'not set'}. See docs/phone.md.`,
    );
  }
  return address.replace(/\/$/, '');
}

/**
 * A Babel plugin that replaces `process.env.ANALYSIS_SERVICE_URL` with the
 * address. Checking it here covers Xcode, Gradle and `npm run bundle` alike.
 */
module.exports = babel => {
  const build = babel.env('development') ? 'debug' : 'release';
  return {
    visitor: {
      MemberExpression(path) {
        if (path.matchesPattern(`process.env.${VARIABLE}`)) {
          path.replaceWith(babel.types.stringLiteral(serviceUrlFor(build)));
        }
      },
    },
  };
};
