import { buildChartModel } from '../../../test/chartBuilders';
import { listZoomRanges } from './zoomRanges';

const PATCH = { substance: 'Fentanyl', route: 'transdermal', time: '2027-01-07T09:00:00Z' };

function buildNitrous(time) {
  return { substance: 'Nitrous', route: 'inhaled', time };
}

function parseRange(start, end) {
  return { startMs: Date.parse(start), endMs: Date.parse(end) };
}

test('has no zoom range when every timeline is legible', () => {
  const ingestions = [buildNitrous('2027-01-08T20:00:00Z')];
  expect(listZoomRanges(buildChartModel({ ingestions }))).toEqual([]);
});

test('puts nearby short timelines in one range', () => {
  const ingestions = [
    PATCH,
    buildNitrous('2027-01-08T20:00:00Z'),
    buildNitrous('2027-01-08T20:15:00Z'),
  ];
  expect(listZoomRanges(buildChartModel({ ingestions }))).toEqual([
    parseRange('2027-01-08T20:00:00Z', '2027-01-08T20:20:50.004Z'),
  ]);
});

test('puts distant short timelines in separate ranges', () => {
  const ingestions = [
    PATCH,
    buildNitrous('2027-01-07T20:00:00Z'),
    buildNitrous('2027-01-08T20:00:00Z'),
  ];
  expect(listZoomRanges(buildChartModel({ ingestions }))).toEqual([
    parseRange('2027-01-07T20:00:00Z', '2027-01-07T20:05:50.004Z'),
    parseRange('2027-01-08T20:00:00Z', '2027-01-08T20:05:50.004Z'),
  ]);
});
