# Resets the app and creates an account. Sets output.email and output.password.
appId: com.inkloom.app
---
- evalScript: ${output.email = 'maestro.' + Date.now() + '@example.com'}
- evalScript: ${output.password = Math.random().toString(36).slice(2) + Date.now()}
- launchApp:
    clearState: true
    clearKeychain: true
# The first launch downloads the catalogue and, in a debug build, the bundle.
- extendedWaitUntil:
    visible:
      id: auth-button-email
    timeout: 120000
- tapOn:
    id: auth-button-email
- scrollUntilVisible:
    element:
      id: auth-button-signup
- tapOn:
    id: auth-button-signup
- tapOn:
    id: auth-input-name
- inputText: Robin Aldery
- pressKey: Enter
- inputText: ${output.email}
- pressKey: Enter
- inputText: ${output.password}
- tapOn:
    id: auth-button-submit
- assertVisible:
    id: feed-screen
