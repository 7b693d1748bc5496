/** Adds to app.json the server address that Welcome proposes. Without one, the user enters it. */
module.exports = ({ config }) => ({ ...config, extra: { serverUrl: process.env.COPAL_SERVER_URL } });
