import { TimeSlicer } from '../../src/utils/tasks/TimeSlicer';

export const testTimeSlicer = new TimeSlicer(async () => {});
