import Workflow from 'lucide-react-native/icons/workflow';
import {RulePanel} from './RulePanel';
import {RulesPanel} from './RulesPanel';

export const rulesTool = {
    button: {label: 'Rules', hint: 'Make a game', icon: Workflow, place: 'tabletBar', panel: 'rules'},
    panels: {rules: RulesPanel, rule: RulePanel},
};
