# Starts in the editor, and ends on the saved design, which is public and open to remixing.
appId: com.inkloom.app
---
- tapOn: Save
- tapOn:
    id: save-input-title
- eraseText
- inputText: Weekend shirt
- pressKey: Enter
- tapOn:
    id: save-radio-public
- scrollUntilVisible:
    element:
      id: save-switch-remix
- tapOn:
    id: save-switch-remix
- tapOn:
    id: dialog-button-confirm
- extendedWaitUntil:
    visible:
      id: design-button-order
    timeout: 60000
