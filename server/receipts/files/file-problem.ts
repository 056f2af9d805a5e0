/** Why a file of an accepted type cannot be kept. */
export type FileProblem = 'broken' | 'password' | 'tooManyPixels' | 'tooHeavy';

/** Plain data, so that it crosses from the worker process unchanged. */
export type Checked = { content: Buffer; problem?: undefined } | { problem: FileProblem };
