summary: These are the ideas on which the rest of the exam builds, from the goals of security to zero trust, physical protection and decoys.
sections:
  - heading: Goals and gaps
    body:
      - The CIA triad names three goals. Confidentiality keeps data from the wrong readers, integrity keeps it from unauthorized change, and availability keeps it reachable. Non-repudiation adds proof of who acted, usually through a digital signature. A gap analysis compares the controls you have with those that a standard or target requires.
  - heading: AAA
    body:
      - After you claim an identity, authentication proves it, authorization decides what you may do, and accounting records what you did. People authenticate with passwords, tokens or biometrics, while devices usually use certificates. Authorization models such as roles keep permissions manageable as an organization grows.
  - heading: Zero trust
    body:
      - Zero trust gives no credit for being on the internal network. The control plane judges each request against policy, and the data plane carries the approved traffic from a subject to a resource.
      - Adaptive identity demands more proof when the context looks risky. Threat scope reduction limits what any one account can reach. The area beyond the last check is an implicit trust zone, and it should be small.
  - heading: Physical security
    body:
      - Fences delay people, bollards stop vehicles, and an access control vestibule admits one person at a time through interlocked doors. Badges log entries, cameras show who really entered, lighting helps them see, and guards bring judgment.
      - Infrared sensors notice heat and pressure sensors notice weight. Microwave sensors read reflected radio waves, and ultrasonic sensors read reflected sound.
  - heading: Deception
    body:
      - A decoy has no legitimate use, so almost any contact with it is worth investigating. The four kinds differ in what they imitate. Keep decoy hosts away from production, because they are meant to be broken into.
contrasts:
  - heading: Which zero trust component?
    terms:
      - term: Policy Engine
        cue: Makes the decision to grant, deny or revoke.
      - term: Policy Administrator
        cue: Turns the decision into commands and session tokens.
      - term: Policy Enforcement Point
        cue: Sits in the data plane and passes or blocks the traffic.
  - heading: Which decoy?
    terms:
      - term: Honeypot
        cue: One fake host.
      - term: Honeynet
        cue: A network of fake hosts.
      - term: Honeyfile
        cue: A bait document that alerts when opened.
      - term: Honeytoken
        cue: A fake value, such as an API key, that alerts when used.
sources:
  - NIST SP 800-207, section 3
  - NIST SP 800-53 Rev. 5, SC-26
