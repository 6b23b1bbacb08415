import { onWorkbenchMessage } from './phoneWorld.js';
import { systemDialog } from './systemDialog.js';

const WHERE_IT_IS = 'A browser has no home screen. The widget is on the workbench, under “This phone”.';

export const homeScreen = {
    hasWidget: true,
    addWidget: () => systemDialog({ title: 'Home screen', text: WHERE_IT_IS, choices: [] }).then(() => true),
    offerSos: (onSos) => onWorkbenchMessage(({ widgetTapped }) => widgetTapped && onSos()),
};
