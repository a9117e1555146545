summary: Devices, wireless networks and applications rarely arrive secure. This objective covers the settings that harden each one, and how to keep those settings in place.
sections:
  - heading: Baselines and targets
    body:
      - A secure baseline is the approved configuration for a type of system. Establish it from a benchmark, deploy it with images or Group Policy, and maintain it by scanning for drift and revising it.
      - Each target has its typical fixes. Workstations lose local admin rights, switches get port security, routers use SSH, HTTPS and SNMPv3, and cloud storage is made private. Cloud workloads get roles instead of stored keys. IoT devices need new credentials, embedded systems need secure boot, and industrial controllers are patched during planned shutdowns.
  - heading: Mobile devices
    body:
      - Mobile device management (MDM) pushes policy to phones and can wipe a stolen one. How far it may go depends on who owns the device. On personal phones, containerization keeps work data in an area that can be erased alone. On untrusted Wi-Fi, a VPN hides traffic from the hotspot's operator.
  - heading: Wireless networks
    body:
      - A site survey measures the radio environment, and a heat map shows the coverage.
      - WPA2 encrypts with AES-based CCMP, but a captured handshake lets its passphrase be guessed offline. WPA3-Personal prevents that with Simultaneous Authentication of Equals (SAE).
      - Enterprise mode gives everyone their own credential, checked by a RADIUS server. Clients must validate that server's certificate, or a fake access point can collect their sign-ins. Turn off WEP, TKIP and WPS wherever you find them.
  - heading: Applications
    body:
      - Validate input on the server against a description of what is allowed. Static analysis finds flaws in source code without running it. Code signing proves who published a program and that it is unaltered, though not that it is safe. A sandbox confines code that you do not trust.
contrasts:
  - heading: Whose phone?
    terms:
      - term: BYOD
        cue: The employee already owns it.
      - term: COPE
        cue: The company owns it and allows personal use.
      - term: CYOD
        cue: The employee picks from an approved list.
  - heading: Which AAA protocol?
    terms:
      - term: RADIUS
        cue: Network access; UDP 1812, with accounting on 1813.
      - term: TACACS+
        cue: Device administration, command by command; TCP 49.
  - heading: Which cookie attribute?
    terms:
      - term: Secure
        cue: Sent only over HTTPS.
      - term: HttpOnly
        cue: Hidden from scripts.
      - term: SameSite
        cue: Restricted on requests from other sites.
sources:
  - NIST SP 800-128, section 2.3.7
  - NIST SP 800-124 Rev. 2, section 4.2.1
  - OWASP Session Management Cheat Sheet, "Secure Attribute"
