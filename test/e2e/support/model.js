import {expect} from '@playwright/test';

/** The magenta of makeGlb's box, in any light. */
export const isModelColor = ([red, green, blue]) => red > green + 70 && blue > green + 70;

export const expectModelDrawn = (phone) => expect.poll(async () => (await phone.pixels()).find(isModelColor).share).toBeGreaterThan(0.005);
