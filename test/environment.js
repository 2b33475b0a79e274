const { TestEnvironment } = require('jest-environment-node');

// A test sees only a copy of process.env, so the real time zone has to be set from out here.
module.exports = class extends TestEnvironment {
    customExportConditions = ['require', 'react-native'];

    async setup() {
        await super.setup();
        this.global.setTimeZone = (zone) => {
            process.env.TZ = zone;
        };
    }
};
