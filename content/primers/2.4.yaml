summary: Here you are given symptoms or a few log lines and asked to name the attack. Look for the detail that only one attack would produce.
sections:
  - heading: Malware
    body:
      - Sort malware by how it spreads and what it does. A virus needs a host file, a worm spreads by itself, and a Trojan is installed by a deceived user.
      - Ransomware encrypts, spyware watches, a keylogger records typing, a logic bomb waits for a condition, and a rootkit hides the intruder. Bloatware is preinstalled and merely unwanted. Regular check-ins with an attacker's server are beaconing.
  - heading: Physical and network attacks
    body:
      - A forced door is physical brute force, one badge in two places is RFID cloning, and sabotaged power or cooling is environmental.
      - A reflected DDoS forges the victim's address so that other servers reply to it, and it is amplified when the replies outweigh the requests. An on-path attacker relays traffic, often by posing as the gateway (ARP poisoning) or as a familiar Wi-Fi network (evil twin).
      - DNS poisoning plants false answers, while DNS tunneling hides data in queries. Replay reuses a captured credential or message.
  - heading: Application and cryptographic attacks
    body:
      - Read the input in the log, since its syntax shows the target. Privilege escalation turns an ordinary account into a powerful one. Cross-site request forgery (CSRF) makes a signed-in browser send a request.
      - A downgrade forces an obsolete protocol. A collision is two inputs with one hash, and the birthday attack is the statistical shortcut to finding one.
  - heading: Indicators
    body:
      - An indicator is a departure from normal that deserves a look. For accounts, watch for lockouts, concurrent sessions and impossible travel. For systems, watch for heavy resource use, unreachable resources and blocked content. For logs, watch for entries at the wrong time and for gaps. Sometimes the first sign is your data being published.
contrasts:
  - heading: What is in the request?
    terms:
      - term: SQL injection
        cue: A quote and an always-true condition.
      - term: Command injection
        cue: A semicolon followed by a shell command.
      - term: Cross-site scripting
        cue: A script tag.
      - term: Directory traversal
        cue: Repeated ../ steps, sometimes encoded.
      - term: Buffer overflow
        cue: Very long filler, then a crash.
  - heading: Which password attack?
    terms:
      - term: Brute force
        cue: Many guesses at one account.
      - term: Spraying
        cue: One guess at many accounts, avoiding lockout.
      - term: Credential stuffing
        cue: Pairs leaked from another site.
      - term: Rainbow table
        cue: Precomputed lookups of unsalted hashes.
      - term: Pass the hash
        cue: The stolen hash itself signs in.
  - heading: Why did the Wi-Fi drop?
    terms:
      - term: Jamming
        cue: High noise and no valid frames.
      - term: Deauthentication
        cue: Normal noise and forged management frames.
sources:
  - NIST SP 800-83 Rev. 1, section 2.1
  - MITRE ATT&CK T1498.002
  - MITRE ATT&CK T1110
