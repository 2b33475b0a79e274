const { setFlagsFromString } = require('node:v8');
const { runInNewContext } = require('node:vm');
const { TestEnvironment } = require('jest-environment-node');

setFlagsFromString('--expose-gc');
const collectGarbage = runInNewContext('gc');

module.exports = class extends TestEnvironment {
    customExportConditions = ['require', 'react-native'];

    async setup() {
        await super.setup();
        // A test sees only a copy of process.env, so the real time zone has to be set from out here.
        this.global.setTimeZone = (zone) => {
            process.env.TZ = zone;
        };
    }

    async teardown() {
        await super.teardown();
        // Left alone, V8 keeps every finished file's sandbox, over a gigabyte in all. Freeing that
        // at the end can outlast the half second that Jest gives a worker to exit.
        collectGarbage();
    }
};
