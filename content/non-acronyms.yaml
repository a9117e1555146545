# Words in capitals that need no glossary entry. Plurals match too.

# Everyday abbreviations and units
- AM
- GB
- GHz
- ID
- IT
- KB
- MB
- OK
- PC
- PM
- TB
- TV
- UK
- US

# Names
- iOS
- MITRE

# Keywords of protocols and languages
- GET
- POST
- SELECT
- UNION
