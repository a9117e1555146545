summary: A vulnerability is the weakness that an attack uses. Learn to name each type from its cause, because the cause decides the fix.
sections:
  - heading: Flaws in code
    body:
      - A buffer overflow writes past the space reserved for input; randomizing memory addresses (ASLR) and forbidding execution of data (DEP) make it harder to exploit. Memory injection runs code inside a trusted process. A race condition lets something change between the time of check and the time of use (TOC/TOU).
      - On the web, SQL injection and cross-site scripting (XSS) both come from treating input as code. Flaws in the operating system matter most when they reach the kernel, which enforces every other rule.
  - heading: Flaws in the platform
    body:
      - Firmware sits below the OS, needs its own updates and survives a new disk. In virtualization, a VM escape breaks through the hypervisor, the software that keeps virtual machines apart, while resource reuse exposes data that an earlier tenant left behind.
      - Cloud breaches often come from the customer's own settings, such as a public storage bucket. On phones, side loading installs an app without the store's review, and jailbreaking removes the protections of the OS itself.
  - heading: Flaws that you inherit
    body:
      - A service provider can lose the data that you gave it. Hardware can be counterfeit or altered. Software can include a vulnerable library, which a software bill of materials helps you find, or arrive as a malicious update with a valid signature.
  - heading: Flaws in the setup
    body:
      - Misconfiguration leaves sound software open through its settings, so no patch corrects it. Cryptographic weaknesses are similar, and usually mean an obsolete algorithm such as RC4 or a badly handled key.
contrasts:
  - heading: Why is there no patch?
    terms:
      - term: Zero-day
        cue: Attackers found the flaw before the vendor could fix it.
      - term: End-of-life
        cue: The vendor has stopped issuing fixes.
      - term: Legacy
        cue: The technology is outdated but still needed, so it is isolated.
      - term: Misconfiguration
        cue: The code is fine and a setting is wrong.
  - heading: Where does the input run?
    terms:
      - term: SQL injection
        cue: In the database. Use parameterized queries.
      - term: Stored XSS
        cue: In the browser of everyone who views the saved content. Encode output.
      - term: Reflected XSS
        cue: In the browser of whoever follows a crafted link.
  - heading: Which virtualization problem?
    terms:
      - term: VM escape
        cue: Code in a guest reaches the host.
      - term: Resource reuse
        cue: New storage or memory holds someone else's data.
      - term: VM sprawl
        cue: Forgotten machines run unpatched.
sources:
  - NIST SP 800-115, section 5.2.1
  - NIST SP 800-125, section 3.1
  - NIST SP 800-53 Rev. 5, SA-22
