summary: Identity and access management decides who gets an account, how they prove that it is theirs, what it may do and when it ends.
sections:
  - heading: The life of an account
    body:
      - Identity proofing establishes who a person is. Provisioning then grants the least privilege that the job needs. Rights left over from earlier jobs are privilege creep, which managers catch through attestation, a periodic review of access. De-provisioning ends all access when the person leaves.
  - heading: Signing in once
    body:
      - SSO lets one sign-in open many applications. Federation extends that trust across organizations, with an identity provider authenticating the user for each service provider. Because one login now opens everything, it needs strong protection. Open standards keep products from different vendors interoperable.
  - heading: Factors and passwords
    body:
      - MFA combines at least two kinds of factor. The four kinds are something you know, something you have, something you are and somewhere you are. A password plus a PIN is still one factor.
      - SMS codes can be stolen through a SIM swap, and TOTP codes can be phished, while security keys and passkeys are bound to the real site. Biometrics trade false acceptances against false rejections.
      - For passwords, length beats complexity, and a password manager makes each one unique. History blocks reuse, and a minimum age stops users from cycling through it. NIST advises forcing a change only after compromise.
  - heading: Privileged access
    body:
      - Privileged access management guards administrator accounts. Just-in-time permissions grant rights for one task. Password vaulting checks out a stored credential and then rotates it. Ephemeral credentials are created on demand and expire by themselves.
contrasts:
  - heading: Who decides on access?
    terms:
      - term: Mandatory
        cue: The system compares labels with clearances.
      - term: Discretionary
        cue: The owner chooses.
      - term: Role-based
        cue: The job determines the rights.
      - term: Rule-based
        cue: Fixed conditions, such as time of day, apply to everyone.
      - term: Attribute-based
        cue: Properties of user, resource and environment are combined.
  - heading: Which standard?
    terms:
      - term: LDAP
        cue: Queries a directory.
      - term: SAML
        cue: Signs users in to web applications with XML assertions.
      - term: OAuth
        cue: Gives an app limited access without the password.
      - term: OpenID Connect
        cue: Adds the user's identity to OAuth.
  - heading: Which biometric error?
    terms:
      - term: False acceptance
        cue: An impostor gets in.
      - term: False rejection
        cue: The real user is turned away.
sources:
  - NIST SP 800-63B-4, section 3.1.1.2
  - NIST SP 800-53 Rev. 5, IA-12
