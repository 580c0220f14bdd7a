import {stepOptions} from './steps.js';

const params = [{key: 'stepId', kind: 'step', label: 'Step'}];

export const storyTriggers = {
    stepBegins: {label: 'A step begins', params, phrase: ({stepId}) => `${stepId} begins`},
};

export const storyActions = {
    goToStep: {label: 'Go to step', params, phrase: ({stepId}) => `go to ${stepId}`, run: (play, {stepId}) => play.systems.story.goTo(stepId)},
};

export const storyChoices = {step: {noun: 'step', options: stepOptions}};
