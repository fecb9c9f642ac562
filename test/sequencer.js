const { default: DefaultSequencer } = require('@jest/test-sequencer');

function isAppTest({ context }) {
  return context.config.displayName.name !== 'unit';
}

/**
 * Runs one App test file, then the unit tests, then the other App test files. With an empty cache,
 * only one worker then transforms React Native and the UI libraries, instead of every worker.
 */
module.exports = class Sequencer extends DefaultSequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const appTests = sortedTests.filter(isAppTest);
    const unitTests = sortedTests.filter((test) => !isAppTest(test));
    return [...appTests.slice(0, 1), ...unitTests, ...appTests.slice(1)];
  }
};
